import { StyleSheet } from 'react-native';
import { color, radius, space } from '../tokens.ts';

export const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: color.scrim },
  atBottom: { justifyContent: 'flex-end' },
  inMiddle: { justifyContent: 'center', alignItems: 'center', paddingHorizontal: space.lg },
  sheet: {
    maxHeight: '88%',
    backgroundColor: color.raised,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  grip: {
    width: 42,
    height: 4,
    marginTop: 10,
    borderRadius: radius.full,
    alignSelf: 'center',
    backgroundColor: color.outline,
  },
  sheetHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.cards,
    paddingTop: space.sm,
  },
  sheetContent: { gap: space.md },
  dialog: {
    flexGrow: 0,
    width: '100%',
    maxWidth: 360,
    maxHeight: '88%',
    backgroundColor: color.raised,
    borderRadius: radius.xl,
  },
  dialogContent: { padding: space.lg, gap: space.md },
  dialogActions: { gap: space.sm },
});
