/** Fills the page when the browser cannot start the app. */
export function Notice({ title, children }: { title: string; children: string }) {
  return (
    <main className="notice">
      <h1>{title}</h1>
      <p>{children}</p>
    </main>
  );
}
