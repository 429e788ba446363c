import * as z from 'zod';

import type { ErrorCode } from './errors';
import { limits } from './limits';

/** Who may make a call. A `member` is a `user` who has a household. `staff` is an operator or a partner. */
export type Access = 'anyone' | 'user' | 'member' | 'bin' | 'staff' | 'operator';

export interface Call {
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Each `{name}` is an id. */
  path: string;
  access: Access;
  query?: z.ZodObject;
  body?: z.ZodObject;
  /** For a body that may pass the usual limit. */
  maxBodyKb?: number;
  /** The body is a file of at most this size. */
  uploadMb?: number;
  /** Honours an `Idempotency-Key` header. */
  idempotent?: true;
  status: 200 | 201 | 202 | 204;
  reply?: z.ZodType;
  /** If true for a reply, it is sent with status 503, for monitors that read only the status. */
  isUnhealthy?(reply: unknown): boolean;
  /** The reply is a file of one of these media types. */
  download?: readonly string[];
  /** The errors that are particular to this call. */
  errors?: readonly ErrorCode[];
  /** The error codes that a retry of this write gets when the first attempt succeeded. */
  doneIf?: readonly ErrorCode[];
}

type PathNames<Path> = Path extends `${string}{${infer Name}}${infer Rest}` ? Name | PathNames<Rest> : never;
type IfAny<Names, Then> = [Names] extends [never] ? unknown : Then;
type Params<C extends Call> = IfAny<PathNames<C['path']>, { params: Record<PathNames<C['path']>, string> }>;
interface IdempotencyHeaders {
  idempotencyKey?: string;
  /** Only looks up an earlier request with this idempotency key: the server returns its reply, or `not_done`. */
  replayOnly?: boolean;
}
type Keyed<C extends Call> = C extends { idempotent: true } ? IdempotencyHeaders : unknown;

/** What a caller gives. */
export type CallRequest<C extends Call> = Params<C> &
  Keyed<C> &
  (C extends { uploadMb: number } ? { body: Blob } : unknown) &
  (C extends { body: infer Body } ? { body: z.input<Body> } : unknown) &
  (C extends { query: infer Query } ? { query?: Partial<z.output<Query>> } : unknown);

/** What the server works with after validation. */
export type CallInput<C extends Call> = Params<C> &
  Keyed<C> &
  (C extends { uploadMb: number } ? { body: Uint8Array } : unknown) &
  (C extends { body: infer Body } ? { body: z.output<Body> } : unknown) &
  (C extends { query: infer Query } ? { query: z.output<Query> } : unknown);

export type CallReply<C extends Call> = C extends { reply: infer Reply } ? z.output<Reply> : void;

export const pathParameter = /\{(\w+)\}/g;

export interface HttpRequest {
  method: Call['method'];
  url: string;
  params: Record<string, unknown> | undefined;
  data: unknown;
  headers: Record<string, string>;
}

/** A call as HTTP, in the shape that axios takes. */
export function toHttpRequest<C extends Call>(call: C, request: CallRequest<C>): HttpRequest {
  const { params, query, body, idempotencyKey, replayOnly } = request as IdempotencyHeaders & {
    params?: Record<string, string>;
    query?: Record<string, unknown>;
    body?: unknown;
  };
  return {
    method: call.method,
    url: call.path.replace(pathParameter, (_match, name: string) => encodeURIComponent(params?.[name] ?? '')),
    params: query,
    data: body,
    headers: {
      ...(idempotencyKey !== undefined && { 'Idempotency-Key': idempotencyKey }),
      ...(replayOnly && { 'Idempotency-Replay': 'only' }),
    },
  };
}

/** Throws when an answer does not have the declared shape. */
export function parseReply<C extends Call>(call: C, answer: unknown): CallReply<C> {
  return call.reply?.parse(answer) as CallReply<C>;
}

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}_[\w-]{1,600}$/, 'must be the nextCursor of an earlier page')
    .optional(),
  limit: z.coerce.number().int().min(1).max(limits.maxPageSize).default(limits.defaultPageSize),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;
