import plugin from "fastify-plugin";
import {
  serializerCompiler,
  validatorCompiler,
} from "fastify-type-provider-zod";
import { HttpError } from "../httpError";

export const validation = plugin((app, _options, done) => {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);

  app.setSchemaErrorFormatter((issues) => {
    const problems = issues.map(
      ({ instancePath, message }) =>
        `${instancePath.split("/")[1]}: ${message}`,
    );
    return new HttpError(400, [...new Set(problems)].join("; "));
  });

  // A parameter given empty, as in `?status=`, counts as not given.
  app.addHook<{ Querystring: Record<string, unknown> }>(
    "preValidation",
    (request, _reply, next) => {
      request.query = Object.fromEntries(
        Object.entries(request.query).filter(([, value]) => value !== ""),
      );
      next();
    },
  );
  done();
});
