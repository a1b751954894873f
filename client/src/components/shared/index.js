// The UI kit, over react-native-paper. Features import it only through this file.

// Paper's Babel plugin trims only what is imported: a direct re-export would bundle all of it.
import { ActivityIndicator, Divider } from "react-native-paper";

export { ActivityIndicator as Spinner, Divider };
export { default as AppMark } from "./layout/AppMark";
export { default as Badge } from "./feedback/Badge";
export { default as Button } from "./form/Button";
export { default as Card } from "./layout/Card";
export { default as Checkbox } from "./form/Checkbox";
export { default as ChecklistRow } from "./list/ChecklistRow";
export { default as Chip } from "./feedback/Chip";
export { default as ChoiceDialog } from "./form/ChoiceDialog";
export { default as Dialog, ORIENTATIONS } from "./feedback/Dialog";
export { default as DraftNotice } from "./form/DraftNotice";
export { default as EmptyState } from "./feedback/EmptyState";
export { default as ErrorBoundary } from "./feedback/ErrorBoundary";
export { default as ErrorNotice } from "./feedback/ErrorNotice";
export { default as ExportButton } from "./form/ExportButton";
export { default as Fact } from "./layout/Fact";
export { default as Field } from "./form/Field";
export { default as FilterPills } from "./form/FilterPills";
export { default as FormDialog } from "./form/FormDialog";
export { default as Icon } from "./layout/Icon";
export { default as IconButton } from "./form/IconButton";
export { default as IconTile } from "./layout/IconTile";
export { default as InEnglish } from "./layout/InEnglish";
export { default as ListRow } from "./list/ListRow";
export { default as Loading } from "./feedback/Loading";
export { default as Notice } from "./feedback/Notice";
export { default as PagedList } from "./list/PagedList";
export { default as PickerField } from "./form/PickerField";
export { default as Pill } from "./form/Pill";
export { default as ProgressBar } from "./feedback/ProgressBar";
export { default as QueryState, hasShowableData } from "./feedback/QueryState";
export { default as Row } from "./layout/Row";
export { default as Screen, columnStyle } from "./layout/Screen";
export { default as SearchField } from "./form/SearchField";
export { default as Select } from "./form/Select";
export { default as Stack } from "./layout/Stack";
export { default as TapShield } from "./form/TapShield";
export { default as Text } from "./layout/Text";
export { default as TextField } from "./form/TextField";
export { default as Tile } from "./layout/Tile";
export { default as TimeField } from "./form/TimeField";
export { default as Touchable } from "./form/Touchable";
export { default as useConfirm } from "./feedback/useConfirm";
export { ToastProvider, useToast } from "./feedback/Toast";
