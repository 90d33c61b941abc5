export interface PushGateway {
  register(userId: string, deviceInterest: string): Promise<void>;
  send(userId: string, title: string, body: string): Promise<void>;
}
