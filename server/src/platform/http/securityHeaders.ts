import { secureHeaders } from 'hono/secure-headers';

const SELF = "'self'";

/** Hono's defaults include `Referrer-Policy: no-referrer`, which keeps invite tokens from other sites. */
export const securityHeaders = secureHeaders({
  xFrameOptions: 'DENY',
  // Browsers reject these two with an error over plain http on a local network.
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  contentSecurityPolicy: {
    defaultSrc: [SELF],
    // react-native-web writes its styles at run time.
    styleSrc: [SELF, "'unsafe-inline'"],
    imgSrc: [SELF, 'data:', 'blob:'],
    objectSrc: ["'none'"],
    baseUri: [SELF],
    formAction: [SELF],
    frameAncestors: ["'none'"],
  },
});
