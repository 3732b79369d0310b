import { useState } from 'react';

/** The record that a RecordSheet shows, which stays while the sheet slides away. It starts open on `firstId`. */
export function useRecordSheet(records, firstId) {
  const [{ id, visible }, setState] = useState({ id: firstId, visible: true });
  return {
    record: records.find((record) => record.id === id),
    show: (shownId) => setState({ id: shownId, visible: true }),
    sheet: { visible, onClose: () => setState({ id, visible: false }) },
  };
}
