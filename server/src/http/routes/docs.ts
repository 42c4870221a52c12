import swaggerUi from "@fastify/swagger-ui";
import type { FastifyInstance } from "fastify";
import { browserPolicy } from "../plugins/browserPolicy";

export async function docsRoutes(app: FastifyInstance): Promise<void> {
  await app.register(browserPolicy, {
    allow: {
      scriptSrc: ["'self'"],
      connectSrc: ["'self'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", "data:"],
    },
  });
  await app.register(swaggerUi, {
    routePrefix: "/docs",
    theme: { title: "Centrespot content service" },
    uiConfig: { layout: "BaseLayout" },
  });
}
