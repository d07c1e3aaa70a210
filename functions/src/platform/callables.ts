import {
  CALLABLE_REQUEST_SCHEMAS,
  type CallableName,
  type CallableRequest,
  type CallableResponse,
} from '@core';
import {
  HttpsError,
  onCall,
  type CallableOptions,
  type HttpsFunction,
} from 'firebase-functions/https';
import { z } from 'zod';

import type { ServerContext } from './context';
import { getIpAddress } from './ipAddress';

type PublicHandler<Name extends CallableName> = (
  context: ServerContext,
  request: CallableRequest<Name>,
  ipAddress: string,
) => Promise<CallableResponse<Name>>;

type UserHandler<Name extends CallableName> = (
  context: ServerContext,
  userId: string,
  request: CallableRequest<Name>,
) => Promise<CallableResponse<Name>>;

interface CallableFactory {
  createPublicCallable<Name extends CallableName>(
    name: Name,
    handler: PublicHandler<Name>,
    options?: CallableOptions,
  ): HttpsFunction;
  createUserCallable<Name extends CallableName>(
    name: Name,
    handler: UserHandler<Name>,
    options?: CallableOptions,
  ): HttpsFunction;
}

function parseRequest<Name extends CallableName>(name: Name, data: unknown): CallableRequest<Name> {
  const result = CALLABLE_REQUEST_SCHEMAS[name].safeParse(data);
  if (!result.success) {
    throw new HttpsError('invalid-argument', z.prettifyError(result.error));
  }
  return result.data as CallableRequest<Name>;
}

/** Wraps handlers with authentication and with validation against the contracts in `core/`. */
export function createCallableFactory(context: ServerContext): CallableFactory {
  return {
    createPublicCallable: (name, handler, options = {}) =>
      onCall(options, ({ data, rawRequest }) =>
        handler(context, parseRequest(name, data), getIpAddress(rawRequest)),
      ),
    createUserCallable: (name, handler, options = {}) =>
      onCall(options, ({ auth, data }) => {
        if (!auth) {
          throw new HttpsError('unauthenticated', `${name} requires a signed-in user`);
        }
        return handler(context, auth.uid, parseRequest(name, data));
      }),
  };
}
