import { ImportDone } from './ImportDone';
import { ImportProgress } from './ImportProgress';
import { ImportReview } from './ImportReview';
import { ImportStart } from './ImportStart';
import { useContactImport } from './use-contact-import';

export function ImportScreen() {
  const { state, chooseFile, confirmImport } = useContactImport();

  switch (state.step) {
    case 'start':
      return (
        <ImportStart
          // Scrolls back to the top, where a new failure is shown.
          key={state.failure?.title}
          failure={state.failure}
          isChoosing={chooseFile.isRunning}
          onChooseFile={chooseFile.run}
        />
      );
    case 'reading':
    case 'saving':
      return <ImportProgress {...state} />;
    case 'preview':
      return (
        <ImportReview {...state} onConfirm={confirmImport.run} onChooseFile={chooseFile.run} />
      );
    case 'done':
      return <ImportDone {...state} onChooseFile={chooseFile.run} />;
  }
}
