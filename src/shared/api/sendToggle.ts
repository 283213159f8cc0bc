import { runInOrder } from '../utils/runInOrder';

interface Toggle {
  /** Requests with one key are sent in order, so that the last tap wins. */
  key: string;
  isOn: boolean;
  showState(isOn: boolean): void;
  sendRequest(): Promise<unknown>;
}

/** Shows the new state at once. When the request fails, reverts it and rejects. */
export async function sendToggle({
  key,
  isOn,
  showState,
  sendRequest,
}: Toggle): Promise<void> {
  showState(isOn);

  try {
    await runInOrder(key, sendRequest);
  } catch (error) {
    showState(!isOn);
    throw error;
  }
}
