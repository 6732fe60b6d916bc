import { StatusLine } from './StatusLine';

export function ErrorLine({ text }: { text: string | undefined }) {
  return text ? <StatusLine role="alert" icon="alert-circle" tone="wrong" text={text} /> : null;
}
