export interface TextFile {
  name: string;
  mimeType: 'text/csv' | 'application/json';
  text: string;
}
