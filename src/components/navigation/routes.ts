import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { Cantus } from '../../core/exercise/model';
import type { ImportAttempt } from '../../core/formats/import/pickImport';
import type { GuideId } from '../../core/learning/guides/guides';
import type { RuleId } from '../../core/rules/catalogue';

export type RouteParameters = {
  Library: undefined;
  /** `cantus` is the selected one; `writtenCantus` stays on offer when another is selected. */
  NewExercise: { cantus: Cantus; writtenCantus?: Cantus } | undefined;
  OwnCantus: undefined;
  Import: { attempt: ImportAttempt };
  Editor: { exerciseId: string };
  Compare: { exerciseId: string; figure: string };
  Guides: undefined;
  Guide: { guideId: GuideId };
  Rule: { ruleId: RuleId };
  Solutions: undefined;
  Solution: { figure: string };
  Course: undefined;
  Quarantine: undefined;
  Settings: undefined;
  About: undefined;
  Licenses: undefined;
};

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Name
>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RouteParameters>>();
}
