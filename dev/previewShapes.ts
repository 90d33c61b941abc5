import type { Login } from './logins';

export interface PanelMessage {
  to: string;
  subject: string;
  text: string;
}

/** What the preview's panel shows. The newest message comes first. */
export interface PanelFeed {
  logins: Login[];
  mail: PanelMessage[];
  pushes: PanelMessage[];
}

export interface PreviewAddresses {
  apiUrl: string;
  panelUrl: string;
}
