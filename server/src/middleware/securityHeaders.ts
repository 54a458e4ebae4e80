import { secureHeaders } from 'hono/secure-headers';

const SELF = "'self'";
const NONE = "'none'";

export const securityHeaders = secureHeaders({
  xFrameOptions: 'DENY',
  // Whether other hosts of the operator's domain have TLS is not for this server to say.
  strictTransportSecurity: 'max-age=15552000',
  contentSecurityPolicy: {
    defaultSrc: [SELF],
    // React Native for Web and Swagger UI both write styles into the page.
    styleSrc: [SELF, "'unsafe-inline'"],
    imgSrc: [SELF, 'data:', 'blob:'],
    fontSrc: [SELF, 'data:'],
    // A file that the member picks is read from an address of one of these kinds.
    connectSrc: [SELF, 'data:', 'blob:'],
    objectSrc: [NONE],
    baseUri: [NONE],
    formAction: [SELF],
    frameAncestors: [NONE],
  },
});
