import axios, { type AxiosAdapter, AxiosError, type InternalAxiosRequestConfig } from 'axios';

export const FAULTS = [
  'none',
  'requestLost',
  'responseLost',
  'sentTwice',
  'requestDelayed',
  'editedDuringRequest',
  'killedDuringRequest',
] as const;

export type Fault = (typeof FAULTS)[number];

interface FaultHandlers {
  editRecord(): Promise<void>;
  killApp(): Promise<void>;
}

const sendRequest = axios.getAdapter('http');

/** An adapter to the real server that applies `faults`, one to each request of the sync. */
export function createFaultyNetwork({ editRecord, killApp }: FaultHandlers) {
  const delayedRequests: InternalAxiosRequestConfig[] = [];
  const failRequest = (config: InternalAxiosRequestConfig) =>
    Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK, config));
  const sendIgnoringResponse = (config: InternalAxiosRequestConfig) =>
    Promise.allSettled([sendRequest(config)]);

  const adapter: AxiosAdapter = async (config) => {
    if (network.isDown) return failRequest(config);
    // The catalogue and the account load in parallel with the sync, in no fixed order.
    const isSyncRequest = config.method !== 'get' || config.url === '/sync';
    switch (isSyncRequest ? network.faults.shift() : 'none') {
      case 'requestLost':
        return failRequest(config);
      case 'responseLost':
        await sendIgnoringResponse(config);
        return failRequest(config);
      case 'sentTwice':
        return (await Promise.all([sendRequest(config), sendIgnoringResponse(config)]))[0];
      case 'requestDelayed':
        delayedRequests.push(config);
        return failRequest(config);
      case 'editedDuringRequest':
        return sendRequest(config).finally(editRecord);
      case 'killedDuringRequest':
        await sendIgnoringResponse(config);
        network.isDown = true;
        await killApp();
        return failRequest(config);
      default:
        return sendRequest(config);
    }
  };

  const network = {
    adapter,
    faults: [] as Fault[],
    isDown: false,
    async deliverDelayedRequests() {
      for (const config of delayedRequests.splice(0)) await sendIgnoringResponse(config);
    },
  };
  return network;
}
