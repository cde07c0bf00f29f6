import { createThemedStyles, spacing } from '../../../../shared/theme';

export const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.surface },
  mapArea: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapLand },
  actionScroll: { flexGrow: 0, maxHeight: '50%' },
  actions: { paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
  mainActions: { gap: spacing.md, paddingBottom: spacing.xs },
}));
