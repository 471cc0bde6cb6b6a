import { Router } from 'express';
import type { Handler } from '../http/handler';
import { STYLES } from './styles';
import { TEMPLATES } from './templates';

export function createCatalogueRouter(): Router {
  const listStyles: Handler<'listStyles'> = (_request, response) => {
    response.json({ items: STYLES });
  };

  const listTemplates: Handler<'listTemplates'> = (_request, response) => {
    response.json({ items: TEMPLATES });
  };

  return Router().get('/styles', listStyles).get('/templates', listTemplates);
}
