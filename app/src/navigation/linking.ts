import { APP_PATH, APP_SCHEME, INBOX_PATH, INVITE_PATH } from '@couple-verdict/contract';
import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { SERVER_URL } from '../services/serverAddress';
import type { StackParams } from '../constants/routes';

const page = (path: string): string => `${APP_PATH}/${path}`;

type ReadPath = typeof getStateFromPath<StackParams>;

const readPath: ReadPath = (path, options) => {
  try {
    return getStateFromPath(path, options);
  } catch {
    // A stray % cannot be decoded.
    return undefined;
  }
};

const stateFromPath: ReadPath = (path, options) => {
  const state = readPath(path, options);
  const isOurs = `/${path}`.replace('//', '/').startsWith(page(''));
  if (!state) return isOurs ? readPath(INVITE_PATH, options) : undefined;
  const routes = state.routes.flatMap((route) => {
    const { invite: token } = (route.params ?? {}) as NonNullable<StackParams['SignIn']>;
    return route.name === 'SignIn' && token
      ? [{ name: 'PartnerStatement', params: { token } }, route]
      : [route];
  });
  return { ...state, routes, index: routes.length - 1 };
};

export const linking: LinkingOptions<StackParams> = {
  prefixes: [`${APP_SCHEME}://`, createURL('/'), SERVER_URL],
  getStateFromPath: stateFromPath,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Trial: APP_PATH,
          Jury: page('jury'),
          Counsel: page('counsel'),
          Balance: page('balance'),
          Board: page('board'),
          Me: page('me'),
        },
      },
      NewCase: page('cases/new'),
      Verdict: page('cases/:caseId'),
      PartnerStatement: `${INVITE_PATH}/:token?`,
      JuryCase: page('jury/:caseId'),
      NewCounsel: page('counsel/new'),
      CounselThread: page('counsel/:threadId'),
      BalanceArchive: page('balance/archive'),
      PostForm: page('board/write'),
      Post: page('board/:postId'),
      MyCases: page('me/cases'),
      MyPosts: page('me/posts'),
      BlockedJurors: page('me/blocked'),
      EditProfile: page('me/profile'),
      Inbox: INBOX_PATH,
      Notifications: page('me/notifications'),
      Privacy: page('privacy'),
      SignIn: page('sign-in'),
    },
  },
};
