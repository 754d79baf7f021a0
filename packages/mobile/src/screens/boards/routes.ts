// The Boards tab's screens.
import { BoardScreen } from './BoardScreen';
import { BoardsScreen } from './BoardsScreen';

export const boardsScreens = {
  Boards: BoardsScreen,
  Board: BoardScreen,
};
