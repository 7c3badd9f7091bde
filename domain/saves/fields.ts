import * as z from 'zod/mini';

export const count = z.int().check(z.nonnegative());
export const between = (least: number, most: number): z.ZodMiniNumberFormat =>
  z.int().check(z.gte(least), z.lte(most));
export const score = z.number().check(z.gte(0), z.lte(1));
export const date = z.iso.date();
export const instant = z.iso.datetime();
export const given = z.union([z.string(), z.array(z.string())]);
