export interface SharedFile {
  name: string;
  mimeType: string;
  contents: string;
  encoding: 'utf8' | 'base64';
}
