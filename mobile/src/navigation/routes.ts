import type { LinkingOptions, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Today: undefined;
  Plan: undefined;
  Practice: undefined;
  Assistant: undefined;
  Reports: undefined;
};

export type AppRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Timer: { taskId: string };
  SubjectChapters: { subjectId: string };
  AddSubjects: undefined;
  /** A subject's chapters, or with no `subjectId` the subjects. */
  Reorder: { subjectId?: string } | undefined;
  /** With no `threadId`, a new conversation. It starts from the assistant's draft, if one was left there. */
  Chat: { threadId?: string } | undefined;
  Leaderboard: undefined;
  Settings: undefined;
  /** `taskId` is the practice task that led here, if one did. */
  TestSetUp: { chapterId: string; taskId?: string };
  MockSetUp: { subjectId: string };
  Notes: { topicId: string; section?: string };
  Attempt: { attemptId: string };
  RetryMistakes: { attemptId: string };
};

export type OnboardingRoutes = { Profile: undefined; Subjects: undefined; Schedule: undefined };

export type ScreenProps<Name extends keyof AppRoutes> = NativeStackScreenProps<AppRoutes, Name>;
export type StepProps<Name extends keyof OnboardingRoutes> = NativeStackScreenProps<OnboardingRoutes, Name>;

/** Addresses for the web, so that reloading and the browser's back button work. */
export const linking: LinkingOptions<AppRoutes> = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: { Today: '', Plan: 'plan', Practice: 'practice', Assistant: 'assistant', Reports: 'reports' } },
      Timer: 'timer/:taskId',
      SubjectChapters: 'plan/subjects/:subjectId',
      AddSubjects: 'plan/add',
      Reorder: 'plan/order/:subjectId?',
      Chat: 'assistant/chat/:threadId?',
      Leaderboard: 'leaderboard',
      Settings: 'settings',
      TestSetUp: 'practice/new/:chapterId',
      MockSetUp: 'practice/mock/:subjectId',
      Notes: 'notes/:topicId/:section?',
      Attempt: 'practice/tests/:attemptId',
      RetryMistakes: 'practice/tests/:attemptId/retry',
    },
  },
};
