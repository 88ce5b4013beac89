import type { Language, Role } from '@clinic-crm/core/model';
import { idField } from '@clinic-crm/core/schemas';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { object, type AnyObjectSchema, type InferType } from 'yup';

import type { Session } from '../accounts/sessions';
import type { ClinicStore } from '../db/clinicStore';
import type { Services, Unscoped } from '../services';

import type { Shape } from './shapes';

export interface Caller {
  sessionId: string;
  accountId: string;
  clinicId: string;
  memberId: string;
  role: Role;
  deviceId: string | undefined;
}

export interface MemberGrant {
  store: ClinicStore;
  caller: Caller;
  session: Session;
  /** The request's idempotency key. */
  key: string | undefined;
}

/** What a handler gets at each level of access. A member's handler has no way to another clinic. */
export interface Grants {
  public: Unscoped;
  operator: Unscoped;
  /** Signed in, whatever the membership or subscription. */
  session: Unscoped & { session: Session };
  member: MemberGrant;
  admin: MemberGrant;
}

export type Access = keyof Grants;
export type BodyKind = 'json' | 'form' | 'multipart' | 'raw';

type InputSchema = AnyObjectSchema | undefined;
type Parsed<S extends InputSchema> = S extends AnyObjectSchema ? InferType<S> : undefined;

interface Exchange<P extends InputSchema, Q extends InputSchema, B extends InputSchema> {
  params: Parsed<P>;
  query: Parsed<Q>;
  body: Parsed<B>;
  language: Language;
  request: FastifyRequest;
  reply: FastifyReply;
}

interface RouteOutline<A, P, Q, B> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  summary: string;
  access: A;
  params?: P;
  query?: Q;
  /** For a multipart or raw body it only documents: the handler takes `request.body`. */
  body?: B;
  bodyKind?: BodyKind;
  /** Reads a multipart body into `request.body`, so that it is whole before the handler starts. */
  readParts?: (request: FastifyRequest) => Promise<unknown>;
  /** In bytes. */
  bodyLimit?: number;
  status?: number;
  answer?: Shape;
  /** The media types of answers that the handler writes itself. */
  produces?: string[];
}

/** A route as the server mounts it, once `defineRoute` has checked its handler's types. */
export interface Route extends RouteOutline<Access, InputSchema, InputSchema, InputSchema> {
  handle: (context: object) => unknown;
}

/** Called once for each server, so that it can hold that server's caches and workers. */
export type RouteGroup = (services: Services) => Route[];

export function defineRoute<
  A extends Access,
  P extends InputSchema = undefined,
  Q extends InputSchema = undefined,
  B extends InputSchema = undefined,
>(
  route: RouteOutline<A, P, Q, B> & { handle: (context: Grants[A] & Exchange<P, Q, B>) => unknown }
): Route {
  return route as Route;
}

export const idParams = object({ id: idField().required() });
