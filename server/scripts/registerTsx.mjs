// On Node 20, `--import tsx` registers the TypeScript loader only in the main thread.
import { register } from 'tsx/esm/api';

register();
