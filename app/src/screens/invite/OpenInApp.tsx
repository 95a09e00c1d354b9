import type { ReactNode } from 'react';

/** Only a browser has an app to hand the link to. */
export const OpenInApp: (props: { token: string }) => ReactNode = () => null;
