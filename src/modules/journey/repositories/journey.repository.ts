import type { AxiosInstance } from 'axios';
import type {
  Journey,
  JourneyDetail,
  JourneyStatus,
  JourneySummary,
  ReplyBody,
  StartJourneyRequest,
  UploadRequest,
  Vehicle,
} from '../../../core/api/api.types';
import type { LocationPoint } from '../../../core/domain';
import type { Selfie } from '../../../core/interfaces/camera.interface';
import type { QueuedCommand } from '../store/queued-command.model';

const SELFIE_TIMEOUT_MS = 60_000;

interface DeviceState {
  point: LocationPoint | null;
  batteryLevel: number | null;
}

export interface JourneyRepository {
  listJourneys(): Promise<JourneySummary[]>;
  getJourney(id: string, signal?: AbortSignal): Promise<JourneyDetail>;
  deleteJourney(id: string): Promise<void>;
  findOpenJourney(signal: AbortSignal): Promise<Journey | null>;
  createJourney(request: StartJourneyRequest): Promise<Journey>;
  updateVehicle(id: string, vehicle: Vehicle): Promise<Journey>;
  uploadPoints(
    id: string,
    request: UploadRequest,
    signal: AbortSignal,
  ): Promise<JourneyStatus>;
  sendCommand(
    id: string,
    command: QueuedCommand,
    deviceState: DeviceState,
  ): Promise<JourneyStatus>;
  uploadSelfie(id: string, selfie: Selfie): Promise<JourneyStatus>;
}

function getCommandRequest(
  command: QueuedCommand,
  deviceState: DeviceState,
): { path: string; body: object } {
  const { id, occurredAt } = command;
  switch (command.type) {
    case 'checkIn': {
      const { outcome, sequenceNumber, reason } = command;
      return {
        path: 'checkin',
        body: { outcome, sequenceNumber, reason, occurredAt, ...deviceState },
      };
    }
    case 'alert':
      return { path: 'alert', body: { id, occurredAt, ...deviceState } };
    case 'resolve':
      return {
        path: 'alert/resolve',
        body: { id, occurredAt, ...deviceState },
      };
    case 'arrive': {
      const { isAutomatic, awaitSelfie } = command;
      return {
        path: 'arrive',
        body: { isAutomatic, awaitSelfie, occurredAt, ...deviceState },
      };
    }
    case 'cancel':
      return { path: 'cancel', body: { occurredAt } };
  }
}

export function createJourneyRepository(
  httpClient: AxiosInstance,
): JourneyRepository {
  return {
    async listJourneys() {
      const { data } =
        await httpClient.get<ReplyBody<'listJourneys'>>('/journeys');
      return data.journeys;
    },
    async getJourney(id, signal) {
      const { data } = await httpClient.get<JourneyDetail>(`/journeys/${id}`, {
        signal,
      });
      return data;
    },
    async deleteJourney(id) {
      await httpClient.delete(`/journeys/${id}`);
    },
    async findOpenJourney(signal) {
      const { data, status } = await httpClient.get<Journey>(
        '/journeys/current',
        { signal },
      );
      return status === 204 ? null : data;
    },
    async createJourney(request) {
      const { data } = await httpClient.post<Journey>('/journeys', request);
      return data;
    },
    async updateVehicle(id, vehicle) {
      const { data } = await httpClient.put<Journey>(
        `/journeys/${id}/vehicle`,
        vehicle,
      );
      return data;
    },
    async uploadPoints(id, request, signal) {
      const { data } = await httpClient.post<JourneyStatus>(
        `/journeys/${id}/points`,
        request,
        { signal },
      );
      return data;
    },
    async sendCommand(id, command, deviceState) {
      const { path, body } = getCommandRequest(command, deviceState);
      const { data } = await httpClient.post<JourneyStatus>(
        `/journeys/${id}/${path}`,
        body,
      );
      return data;
    },
    async uploadSelfie(id, selfie) {
      const form = new FormData();
      // React Native's FormData reads a file descriptor where other platforms take a Blob.
      form.append('selfie', selfie.file as Blob);
      const { data } = await httpClient.putForm<JourneyStatus>(
        `/journeys/${id}/selfie`,
        form,
        { timeout: SELFIE_TIMEOUT_MS },
      );
      return data;
    },
  };
}
