import * as z from "zod";
import { MODES, SWITCH_CONFIRMATION } from "../modes";
import { defineCallable } from "./defineCallable";

export const switchConfirmationSchema = z
  .string()
  .trim()
  .toUpperCase()
  .pipe(z.literal(SWITCH_CONFIRMATION));

export const modesContract = {
  switchMode: defineCallable(
    "member",
    z.object({ mode: z.enum(MODES), confirmation: switchConfirmationSchema }),
  ).withResult<void>(),
};
