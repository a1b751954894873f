// Security headers, with a content policy that allows only what the web app needs.

const helmet = require("helmet");
const { settings } = require("../config/settings");

module.exports = function securityHeaders() {
  const overHttps = Boolean(settings.publicUrl?.startsWith("https:"));
  return helmet({
    strictTransportSecurity: overHttps,
    contentSecurityPolicy: {
      directives: {
        // Picked, stored and inlined photos are blob: and data: URLs.
        imgSrc: ["'self'", "blob:", "data:"],
        connectSrc: ["'self'", "blob:", "data:"],
        fontSrc: ["'self'"],
        // React Native for Web writes its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
        upgradeInsecureRequests: overHttps ? [] : null,
      },
    },
  });
};
