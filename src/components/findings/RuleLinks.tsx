import { getItem } from '../../core/collections';
import { groupFindings, type Finding } from '../../core/rules/finding';
import { useAppNavigation } from '../navigation/routes';
import { FindingRow } from './FindingRow';

/** Lists `findings` outside the Editor, where each row opens the page of its rule. */
export function RuleLinks({ findings }: { findings: readonly Finding[] }) {
  const navigation = useAppNavigation();
  return groupFindings(findings).map((group) => {
    const { id, ruleId } = getItem(group, 0);
    return (
      <FindingRow key={id} group={group} onPress={() => navigation.navigate('Rule', { ruleId })} />
    );
  });
}
