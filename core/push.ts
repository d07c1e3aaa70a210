export type PushResult = 'delivered' | 'no-token' | 'failed';

export interface PushSender {
  send(toUserId: string, title: string, body: string): Promise<PushResult>;
}
