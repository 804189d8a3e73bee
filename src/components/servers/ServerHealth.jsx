import { printable } from '../../../common/inputRules.js';
import Banner from '../Banner.jsx';
import Row from '../Row.jsx';
import Section from '../Section.jsx';
import Text from '../Text.jsx';
import SwitchOnStep from './SwitchOnStep.jsx';

/** The gate quotes commands in backticks. They are shown monospaced instead. */
function Finding({ text }) {
  return printable(text)
    .split('`')
    .map((segment, index) => (
      <Text key={index} mono={index % 2 === 1}>
        {segment}
      </Text>
    ));
}

/** Lists a server's problems and their fixes. Renders nothing if it has none. */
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
            <Row key={index} title={<Finding text={finding} />} />
          ))}
        </Section>
      )}
      {guard === 'off' && <SwitchOnStep />}
    </>
  );
}
