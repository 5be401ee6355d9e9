import { useEffect, useState } from "react";
import { addFiles } from "./addFiles";
import DrawerPanel from "./DrawerPanel";

/** Lets a person be the phone. It takes its own room above the app, and so covers nothing. */
export default function Drawer() {
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    document.ondragover = (event) => event.preventDefault();
    document.ondrop = (event) => {
      event.preventDefault();
      addFiles(event.dataTransfer.files);
    };
  }, []);

  return (
    <aside className="phone-drawer" lang="en">
      <details onToggle={({ target }) => setIsOpen(target.open)}>
        <summary>Dev phone</summary>
        {isOpen && <DrawerPanel />}
      </details>
    </aside>
  );
}
