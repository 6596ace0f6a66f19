import type { ReactElement } from 'react';

export function Suggestions(): ReactElement {
  return (
    <section className="card">
      <h2>Add a robot on the phone, then try</h2>
      <ol>
        <li>
          <b>Hear a setting.</b> In Conversation, change the voice, language or talkativeness. Then
          say the wake word below.
        </li>
        <li>
          <b>Watch a rollback.</b> Set Delivery to “Lose commands” and change the voice. After 5
          seconds the app puts it back and says so.
        </li>
        <li>
          <b>Drive into a tunnel.</b> Switch off the phone’s network. Changes still save, over
          Bluetooth.
        </li>
      </ol>
    </section>
  );
}
