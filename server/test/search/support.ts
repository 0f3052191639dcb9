import type { FastifyInstance } from 'fastify';
import { expect } from 'vitest';

export async function get(app: FastifyInstance, path: string, query = {}) {
  const pairs = Object.entries(query).flatMap(([name, values]) => [values].flat().map((value) => [name, `${value}`]));
  const answer = await app.inject(`${path}?${new URLSearchParams(pairs)}`);
  expect(answer.statusCode, answer.body).toBe(200);
  return answer.json();
}

export const titlesOf = ({ items }) => items.map(({ title }) => title);
