import * as z from "zod";

/** Plain HTTP is accepted only for a server on the same host, such as a local proxy. */
export const secureUrlSchema = z
  .url()
  .regex(/^(https:\/\/|http:\/\/localhost(:\d+)?(\/|$))/, "Expected an https:// URL");

/**
 * Parses `environment` with `schema`, ignoring surrounding whitespace. The error names every
 * missing or invalid setting, and never a value.
 */
export function parseSettings<Schema extends z.ZodType>(
  schema: Schema,
  environment: Record<string, unknown>,
  examplePath: string,
): z.output<Schema> {
  const entries = Object.entries(environment).flatMap(([name, value]) =>
    typeof value === "string" && value.trim() ? [[name, value.trim()] as const] : [],
  );
  const result = schema.safeParse(Object.fromEntries(entries), {
    error: ({ input }) => (input === undefined ? "Missing" : undefined),
  });
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`);
  throw new Error([`Invalid settings (see ${examplePath}):`, ...lines].join("\n"));
}
