import { listGradings } from '../../services/database/gradings';
import { dataApi, reading } from '../dataApi';

export const { useGradingsQuery } = dataApi.injectEndpoints({
  endpoints: build => ({ gradings: build.query(reading(listGradings)) }),
});
