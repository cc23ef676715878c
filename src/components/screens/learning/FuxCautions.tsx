import InfoIcon from 'lucide-react-native/icons/info';

import type { Finding } from '../../../core/rules/finding';
import type { RuleSource } from '../../../core/rules/rule';
import { Banner } from '../../controls/Banner';
import { Section } from '../../controls/Section';
import { RuleLinks } from '../../findings/RuleLinks';

/** Explains why the checker has something to say about one of Fux's own lines. */
export function FuxCautions({ findings }: { findings: readonly Finding[] }) {
  const hasSource = (source: RuleSource) => findings.some((finding) => finding.source === source);
  return (
    findings.length > 0 && (
      <Section title="Cautions on Fux’s line">
        {hasSource('later') && (
          <Banner
            icon={InfoIcon}
            message="Later practice cautions Fux himself here. That is a difference between schools, not a mistake: later teachers made stricter rules than he did."
          />
        )}
        {hasSource('method') && (
          <Banner
            icon={InfoIcon}
            message="The Method caution is one that Fux points out himself, with an N.B. in the book."
          />
        )}
        <RuleLinks findings={findings} />
      </Section>
    )
  );
}
