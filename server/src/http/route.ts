import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import { accessRules, type Access, type CallerByAccess } from './access.js';
import { readUpload, type UploadedFile, type UploadLimit } from './upload.js';
import { parseInput } from './validation.js';

const readJsonBody = promisify(express.json({ limit: '100kb' }));

/** One declaration, which drives authorization, validation and the OpenAPI document. */
interface RouteDeclaration {
  method: 'get' | 'post' | 'put' | 'delete';
  /** In OpenAPI form, such as `/photos/{id}/{size}`. */
  path: string;
  operationId: string;
  summary: string;
  access: Access;
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** The JSON body or, with `upload`, the text fields beside the file. */
  body?: z.ZodObject;
  /** Makes the request multipart, with one field named `file`. */
  upload?: UploadLimit;
  /** The JSON that the handler returns. A route with neither `response` nor `contentType` answers 204. */
  response?: z.ZodType;
  /** The type of a binary response, which the handler sends itself. */
  contentType?: string;
  /** The status of a JSON response. Defaults to 200. */
  status?: 200 | 201;
}

export interface Route extends RouteDeclaration {
  handleRequest: (request: Request, response: Response, dependencies: Dependencies) => Promise<void>;
}

interface RouteInput<Declaration extends RouteDeclaration> {
  caller: CallerByAccess[Declaration['access']];
  params: z.output<Declaration['params']>;
  query: z.output<Declaration['query']>;
  body: z.output<Declaration['body']>;
  file: Declaration['upload'] extends UploadLimit ? UploadedFile : undefined;
  request: Request;
  response: Response;
}

type RouteOutput<Declaration extends RouteDeclaration> = Declaration['response'] extends z.ZodType
  ? z.output<Declaration['response']>
  : unknown;

export function defineRoute<Declaration extends RouteDeclaration>(
  declaration: Declaration,
  handle: (
    input: RouteInput<Declaration>,
    dependencies: Dependencies,
  ) => RouteOutput<Declaration> | Promise<RouteOutput<Declaration>>,
): Route {
  const { access, params, query, body, upload } = declaration;

  async function handleRequest(request: Request, response: Response, dependencies: Dependencies) {
    // Authorization comes first, so that the body of an unauthorized request is never buffered.
    const caller = await accessRules[access].authorize(request, dependencies);
    const file = upload && (await readUpload(request, response, upload));
    if (body && !upload) await readJsonBody(request, response);
    const input = {
      caller,
      params: params && parseInput(params, request.params),
      query: query && parseInput(query, request.query),
      body: body && parseInput(body, request.body),
      file,
      request,
      response,
    } as RouteInput<Declaration>;

    const output = await handle(input, dependencies);

    if (declaration.response) response.status(declaration.status ?? 200).json(output);
    else if (!declaration.contentType) response.status(204).end();
  }

  return { ...declaration, handleRequest };
}
