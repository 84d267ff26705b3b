import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Router } from 'express';

const SERVER_DIRECTORY = fileURLToPath(new URL('../../../', import.meta.url));
const SWAGGER_UI_DIRECTORY = dirname(createRequire(import.meta.url).resolve('swagger-ui-dist'));

export function createApiReferenceRouter(): Router {
  const router = Router();
  const serveFile = (path: string, root: string, fileName: string) =>
    router.get(path, (_request, response) => response.sendFile(fileName, { root }));

  serveFile('/openapi.json', SERVER_DIRECTORY, 'openapi.json');
  serveFile('/docs', SERVER_DIRECTORY, 'assets/reference/index.html');
  // Named files only: the package's own index page loads an example from another host.
  serveFile('/docs/swagger-ui.css', SWAGGER_UI_DIRECTORY, 'swagger-ui.css');
  serveFile('/docs/swagger-ui-bundle.js', SWAGGER_UI_DIRECTORY, 'swagger-ui-bundle.js');
  return router;
}
