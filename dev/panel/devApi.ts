import axios from 'axios';
import { useEffect, useState } from 'react';
import { API_URL } from '../apiUrl';

const POLL_INTERVAL_MS = 1500;

export const devApi = axios.create({ baseURL: API_URL });

/** The latest response of a `/dev` route, or undefined while the server is unreachable. */
export function usePolledRoute<Body>(path: string): Body | undefined {
  const [body, setBody] = useState<Body>();

  useEffect(() => {
    function loadBody(): void {
      devApi.get<Body>(path).then(
        response => setBody(response.data),
        () => setBody(undefined),
      );
    }

    loadBody();
    const timer = setInterval(loadBody, POLL_INTERVAL_MS);

    return () => clearInterval(timer);
  }, [path]);

  return body;
}
