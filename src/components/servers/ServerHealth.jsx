import { printable } from '../../../common/inputRules.js';
import Banner from '../Banner.jsx';
import Row from '../Row.jsx';
import Section from '../Section.jsx';
import SwitchOnStep from './SwitchOnStep.jsx';

/** What is wrong with a server and how to mend it. A sound one shows nothing. */
export default function ServerHealth({ server: { flags, findings, guard } }) {
  return (
    <>
      {flags.map(({ label, icon, tone, advice }) => (
        <Banner
          key={label}
          tone={tone}
          icon={icon}
          title={label}
          message={advice}
        />
      ))}
      {findings.length > 0 && (
        <Section icon="text-search" title="What the gate found">
          {findings.map((finding, index) => (
            <Row key={index} title={printable(finding)} />
          ))}
        </Section>
      )}
      {guard === 'off' && <SwitchOnStep />}
    </>
  );
}
