import useRequestsStore from '../../stores/useRequestsStore.js';
import Banner from '../Banner.jsx';

/** A stranger's login may be timed to hide behind the admin's own. */
export default function SeveralWaitingBanner() {
  const count = useRequestsStore(({ waiting }) => waiting.length);
  return (
    count > 1 && (
      <Banner
        title={`${count} logins are waiting at once`}
        message="Approve only the one whose reference is in your terminal."
      />
    )
  );
}
