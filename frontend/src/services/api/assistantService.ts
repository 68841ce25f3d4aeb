import type { AxiosInstance } from 'axios';

export const createAssistantService = (httpClient: AxiosInstance) => ({
  async deleteTopics(): Promise<void> {
    await httpClient.delete('/assistant/topics');
  },
});
