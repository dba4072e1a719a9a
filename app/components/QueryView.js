import QueryPlaceholder from './QueryPlaceholder.js';
import SavedDataNotice from './SavedDataNotice.js';

/** Renders `children(data)` for a query, with its loading, error and offline states. */
export default function QueryView({ query, children, ...placeholderProps }) {
  if (query.data === undefined) return <QueryPlaceholder query={query} {...placeholderProps} />;

  return (
    <>
      <SavedDataNotice query={query} />
      {children(query.data)}
    </>
  );
}
