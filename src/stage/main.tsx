import { tellHost } from './host';

tellHost({ type: 'ready' });
