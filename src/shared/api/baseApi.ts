import { createApi } from '@reduxjs/toolkit/query/react';
import { sendApiRequest } from './baseQuery';

/** `generatedApi.ts` adds one endpoint for each operation of the server's OpenAPI file. */
export const baseApi = createApi({
  baseQuery: sendApiRequest,
  endpoints: () => ({}),
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: true,
});
