import helmet from "@fastify/helmet";
import plugin from "fastify-plugin";

interface Options {
  /** Content-Security-Policy directives. Whatever they leave out is forbidden. */
  allow: Record<string, string[]>;
}

/** Security headers for a scope whose replies a browser may show as a page. */
export const browserPolicy = plugin<Options>(async (app, { allow }) => {
  await app.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: { defaultSrc: ["'none'"], ...allow },
    },
    // The app's web build, on another origin, loads the media and frames the policy.
    crossOriginResourcePolicy: { policy: "cross-origin" },
    xFrameOptions: false,
    // These need HTTPS, so they are left to the proxy that provides it.
    strictTransportSecurity: false,
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
});
