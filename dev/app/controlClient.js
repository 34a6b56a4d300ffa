import axios from 'axios';
import { devConfig } from './config.js';

/** Calls dev/server/controlApi.js. Calls resolve to the response body. */
export const controlClient = axios.create({ baseURL: devConfig.controlUrl });
controlClient.interceptors.response.use(({ data }) => data);
