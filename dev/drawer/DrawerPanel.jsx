import { useStore } from "zustand";
import { PLACES } from "../demo/family";
import AssetGrid from "../phone/AssetGrid";
import { FACTORY_STATE, session, state } from "../phone/state";
import { addFiles } from "./addFiles";

const ACCESS = ["unasked", "granted", "limited", "refused"];
const SPACE = { Plenty: FACTORY_STATE.freeBytes, "150 MB": 150e6, Full: 0 };
const TEXT_SIZES = { "100%": 1, "150%": 1.5, "200%": 2 };

const choice = (label, options, value, onChange) => (
  <label key={label}>
    {label}{" "}
    <select value={value} onChange={({ target }) => onChange(target.value)}>
      {options.map(([text, offered]) => (
        <option key={text} value={offered}>
          {text}
        </option>
      ))}
    </select>
  </label>
);

export default function DrawerPanel() {
  const { phone } = window;
  const { access, freeBytes, isOnline, textScale, heard } = useStore(state);
  const sharedFiles = useStore(session, (values) => values.sharedFiles);
  // These are changed outside the app, which learns of them when it returns.
  const outside = (change) => change.then(phone.foreground);

  return (
    <div className="panel">
      <fieldset>
        <legend>Photo library</legend>
        <button
          onClick={() => outside(phone.addAssets([{ creationTime: Date.now(), ...PLACES.home }]))}
        >
          Take a photo with the system camera
        </button>
        <label>
          Add your own, or drop them anywhere{" "}
          <input
            type="file"
            multiple
            accept="image/*,video/*,.heic"
            onChange={({ target }) => addFiles(target.files)}
          />
        </label>
        <details>
          <summary>Delete one</summary>
          <AssetGrid onPress={(id) => phone.deleteAssets([id])} />
        </details>
      </fieldset>
      <fieldset>
        <legend>System settings</legend>
        {Object.entries(access).map(([name, value]) =>
          choice(
            name,
            ACCESS.filter((one) => one !== "limited" || name === "library").map((one) => [
              one,
              one
            ]),
            value,
            (next) => outside(phone.setAccess(name, next))
          )
        )}
        {choice("free space", Object.entries(SPACE), freeBytes, (next) =>
          outside(phone.setFreeBytes(Number(next)))
        )}
        {choice("text size", Object.entries(TEXT_SIZES), textScale, (next) =>
          phone.configure({ textScale: Number(next) })
        )}
        <label>
          <input
            type="checkbox"
            checked={isOnline}
            onChange={({ target }) => phone.setOnline(target.checked)}
          />{" "}
          online
        </label>
        <button onClick={() => phone.foreground()}>Leave the app and return</button>
      </fieldset>
      <fieldset>
        <legend>Start again</legend>
        <a href="/?start=demo">Demo</a>
        <a href="/?start=new">Fresh install</a>
        <a href="/?start=empty">Empty calendar</a>
      </fieldset>
      <fieldset>
        <legend>Last heard, and shared files</legend>
        <output>{heard.at(-1)?.text ?? heard.at(-1)?.kind}</output>
        {sharedFiles.map(({ name, url }) => (
          <a key={url} href={url} download={name}>
            {name}
          </a>
        ))}
      </fieldset>
    </div>
  );
}
