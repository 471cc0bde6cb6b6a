import { Router } from 'express';
import type { Dependencies } from '../types/dependencies';
import type { Handler } from './handler';

export function createHealthRouter({ pool }: Dependencies): Router {
  const getHealth: Handler<'getHealth'> = async (_request, response) => {
    await pool.query('SELECT 1');
    response.json({ status: 'ok' });
  };

  return Router().get('/health', getHealth);
}
