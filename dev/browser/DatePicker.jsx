import { formatISO, parseISO } from 'date-fns';

const asDay = date => date && formatISO(date, { representation: 'date' });

const show = dialog => dialog?.showModal();

export default function DatePicker({
  title,
  value,
  maximumDate,
  onPick,
  onCancel,
}) {
  return (
    <dialog className="date-picker" ref={show} onClose={onCancel}>
      <form action={fields => onPick(parseISO(fields.get('day')))}>
        <label>
          {title}
          <input
            type="date"
            name="day"
            required
            defaultValue={asDay(value)}
            max={asDay(maximumDate)}
          />
        </label>
        <button type="button" onClick={onCancel}>
          Cancel
        </button>{' '}
        <button>OK</button>
      </form>
    </dialog>
  );
}
