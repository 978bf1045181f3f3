// Each export is named, since `export *` would make the web app run every one of these modules at launch.
export { Avatar } from './Avatar';
export { Badge, CountBadge, formatCount } from './Badge';
export { Banner, ErrorCard, OfflineBanner } from './Banner';
export { BrandCircles, Logo } from './Brand';
export { Button, Fab, IconButton } from './Button';
export { Card } from './Card';
export { Chip, Choice } from './Choice';
export { confirm } from './Confirm';
export { CoverImage } from './CoverImage';
export { Drawing } from './Drawing';
// FormField is imported by its own path, which keeps react-hook-form out of the web app's first script.
export { Field, FieldError } from './Field';
export { Icon, IconDisc, type IconName } from './Icon';
export { Divider, Grow, Row, Stack } from './Layout';
export { ListRow } from './ListRow';
export { Overlays } from './Overlays';
export { QueryState } from './QueryState';
export { Reveal, RevealingScrollView } from './Reveal';
export { BottomBarClearance, goBack, Screen, useContentStyle } from './Screen';
export { Sheet } from './Sheet';
export { Empty, Loading, ProgressBar } from './States';
export { Text, type TextProps } from './Text';
export { toast } from './Toast';
export { Checkbox, SwitchRow } from './Toggles';
export { Touchable } from './Touchable';
export { confirmDiscard, useDiscardGuard } from './useDiscardGuard';
export { useRowsInViewFirst } from './useRowsInViewFirst';
