import { onDemand } from './onDemand';

/** In a browser each is a script of its own, so an invite link loads only the screen it opens. */
export const screens = {
  Trial: onDemand(() => import('../screens/trial/TrialScreen')),
  NewCase: onDemand(() => import('../screens/filing/NewCaseScreen')),
  Verdict: onDemand(() => import('../screens/verdict/VerdictScreen')),
  MyCases: onDemand(() => import('../screens/trial/MyCasesScreen')),
  PartnerStatement: onDemand(() => import('../screens/invite/PartnerStatementScreen')),
  Jury: onDemand(() => import('../screens/jury/JuryScreen')),
  JuryCase: onDemand(() => import('../screens/jury/JuryCaseScreen')),
  Counsel: onDemand(() => import('../screens/counsel/CounselScreen')),
  NewCounsel: onDemand(() => import('../screens/counsel/NewCounselScreen')),
  CounselThread: onDemand(() => import('../screens/counsel/CounselThreadScreen')),
  Balance: onDemand(() => import('../screens/balance/BalanceScreen')),
  BalanceArchive: onDemand(() => import('../screens/balance/BalanceArchiveScreen')),
  Board: onDemand(() => import('../screens/board/BoardScreen')),
  Post: onDemand(() => import('../screens/board/PostScreen')),
  PostForm: onDemand(() => import('../screens/board/PostFormScreen')),
  MyPosts: onDemand(() => import('../screens/board/MyPostsScreen')),
  BlockedJurors: onDemand(() => import('../screens/me/BlockedJurorsScreen')),
  Me: onDemand(() => import('../screens/me/MeScreen')),
  EditProfile: onDemand(() => import('../screens/me/EditProfileScreen')),
  Notifications: onDemand(() => import('../screens/me/NotificationsScreen')),
  Privacy: onDemand(() => import('../screens/me/PrivacyScreen')),
  Onboarding: onDemand(() => import('../screens/auth/OnboardingScreen')),
  SignIn: onDemand(() => import('../screens/auth/SignInScreen')),
  SignInAgain: onDemand(() => import('../screens/auth/SignInAgainScreen')),
};
