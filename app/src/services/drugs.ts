import { drugSchema, type Drug } from '@metabolic/core/schemas/medication';
import type { Api } from './api';

export const fetchDrugs = async (api: Api, q: string, signal: AbortSignal): Promise<Drug[]> =>
  drugSchema.array().parse((await api.get('/drugs', { params: { q }, signal })).data);
