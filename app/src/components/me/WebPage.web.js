export const WebPage = ({ url, title }) => (
  <iframe title={title} src={url} style={{ flex: 1, border: 0 }} />
);
