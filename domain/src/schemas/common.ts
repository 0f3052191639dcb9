import { z } from 'zod';

/** Every record's id: a database number, carried as a string. */
export const idSchema = z.string().regex(/^[1-9]\d{0,17}$/, 'is not an id');
export const idParams = z.object({ id: idSchema });

/** An ISO 8601 instant in UTC. */
export const instantSchema = z.iso.datetime();

export const MAX_PAGE = 50_000;
export const pageQuery = z.object({ page: z.coerce.number().int().min(1).max(MAX_PAGE).default(1) });

export const errorSchema = z.looseObject({ code: z.string(), message: z.string() }).meta({ id: 'Error' });
export type ErrorBody = z.infer<typeof errorSchema>;

export interface List<Item> {
  items: Item[];
}
export interface Page<Item> extends List<Item> {
  total: number;
  page: number;
  pageSize: number;
}

export function listOf<Item extends z.ZodType>(item: Item): z.ZodObject<{ items: z.ZodArray<Item> }> {
  return z.object({ items: z.array(item) });
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; total: z.ZodNumber; page: z.ZodNumber; pageSize: z.ZodNumber }> {
  return listOf(item).extend({ total: z.number(), page: z.number(), pageSize: z.number() });
}
