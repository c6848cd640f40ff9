import { readFile } from "node:fs/promises";
import { createRequire } from "node:module";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { io } from "@tensorflow/tfjs-core";
import type * as HumanModule from "@vladmandic/human";

const REQUIRED_MODELS = ["blazeface", "facemesh", "centernet"];
const requireModule = createRequire(__filename);

/** TensorFlow.js loads models with `fetch`, which has no `file:` scheme in Node. */
function registerFileLoader(): void {
  io.registerLoadRouter((url) => ({
    async load() {
      const modelUrl = new URL(String(url));
      const model = JSON.parse(await readFile(modelUrl, "utf8")) as io.ModelJSON;
      return io.getModelArtifactsForJSON(model, async (manifest) => {
        const shardUrls = manifest
          .flatMap((group) => group.paths)
          .map((name) => new URL(name, modelUrl));
        const shards = await Promise.all(shardUrls.map((shardUrl) => readFile(shardUrl)));
        return [io.getWeightSpecs(manifest), shards.map((shard) => new Uint8Array(shard).buffer)];
      });
    },
  }));
}

/** Loads Human on the WebAssembly backend, with the model weights that ship in its package. */
export async function loadHuman(): Promise<HumanModule.Human> {
  registerFileLoader();
  // Human's `exports` map omits the "./" of its subpaths, so Node cannot import this build by name.
  const buildDirectory = path.dirname(requireModule.resolve("@vladmandic/human"));
  const { Human } = requireModule(
    path.join(buildDirectory, "human.node-wasm.js"),
  ) as typeof HumanModule;
  const human = new Human({
    backend: "wasm",
    wasmPath: path.dirname(requireModule.resolve("@tensorflow/tfjs-backend-wasm")) + path.sep,
    modelBasePath: pathToFileURL(path.join(buildDirectory, "../models/")).href,
    // The cache is for video: it would answer for one member's photo with another's result.
    cacheSensitivity: 0,
    filter: { enabled: false },
    gesture: { enabled: false },
    body: { enabled: false },
    hand: { enabled: false },
    object: { enabled: true, minConfidence: 0.15, maxDetected: 20 },
    face: {
      enabled: true,
      detector: { maxDetected: 3, minConfidence: 0.2, rotation: false },
      mesh: { enabled: true },
      iris: { enabled: false },
      emotion: { enabled: false },
      description: { enabled: false },
    },
  });
  await human.load();
  // Human only logs a model that fails to load, and would then find no person in any photo.
  const loadedModels = human.models.stats().modelStats.filter((model) => model.loaded);
  const missingModel = REQUIRED_MODELS.find(
    (name) => !loadedModels.some((model) => model.name === name),
  );
  if (missingModel) throw new Error(`Human did not load the model "${missingModel}"`);
  return human;
}
