import type { Request, RequestHandler, Response } from "express";
import { pinoHttp } from "pino-http";
import { serializeError, type Logger } from "../logger.ts";

/** Logs the method, path, status and duration: no query string, header, body or client address. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    serializers: {
      req: (request: Request) => ({ method: request.method, path: request.originalUrl.split("?")[0] }),
      res: (response: Response) => ({ statusCode: response.statusCode }),
      err: serializeError,
    },
  });
}
