import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Trial: undefined;
  Jury: undefined;
  Counsel: undefined;
  Balance: undefined;
  Board: undefined;
  Me: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  NewCase: { fromCaseId?: string; repeats?: string; help?: 'questions' } | undefined;
  Verdict: { caseId: string; view?: 'ruling' | 'makeUp' | 'replay' };
  /** With no token, it says that the link cannot be found. */
  PartnerStatement: { token: string } | undefined;
  JuryCase: { caseId: string };
  NewCounsel: { caseId?: string } | undefined;
  CounselThread: { threadId: string };
  BalanceArchive: undefined;
  Post: { postId: string };
  PostForm: { postId?: string } | undefined;
  MyCases: undefined;
  MyPosts: undefined;
  BlockedJurors: undefined;
  EditProfile: undefined;
  Inbox: undefined;
  Notifications: undefined;
  Privacy: undefined;
  /** `invite` is the token of the link to go back to, which then outlasts a reload. */
  SignIn: { invite: string } | undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

// This is how React Navigation learns the types for `useNavigation`.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
